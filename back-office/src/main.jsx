import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter, RouterProvider } from 'react-router';
import { queryClient } from './api/data.js';
import { ignoreDoubleClicks } from './doubleClicks.js';
import { Office } from './Office.jsx';
import './styles/base.css';
import './styles/layout.css';
import './styles/phone.css';
import './styles/print.css';

ignoreDoubleClicks();

const router = createBrowserRouter([{ path: '*', element: <Office /> }], { basename: '/office' });
createRoot(document.getElementById('root')).render(
  <QueryClientProvider client={queryClient}>
    <RouterProvider router={router} />
  </QueryClientProvider>,
);
