import { Navigate, Route, Routes } from 'react-router';
import { useSession } from './api/session.js';
import { Dialog, DialogHost } from './components/Dialog.jsx';
import { SideMenu } from './components/SideMenu.jsx';
import { Administrators } from './pages/Administrators.jsx';
import { Club } from './pages/Club.jsx';
import { History } from './pages/History.jsx';
import { ImportExport } from './pages/ImportExport.jsx';
import { Invitations } from './pages/Invitations.jsx';
import { JoinRequests } from './pages/JoinRequests.jsx';
import { Member } from './pages/Member.jsx';
import { Members } from './pages/Members.jsx';
import { Overview } from './pages/Overview.jsx';
import { Places } from './pages/Places.jsx';
import { ForgotPassword, SetUp, SignIn, SignInForm } from './pages/SignIn.jsx';
import { Updates } from './pages/Updates.jsx';
import { Vehicle } from './pages/Vehicle.jsx';
import { Vehicles } from './pages/Vehicles.jsx';
import { Waiting } from './pages/Waiting.jsx';
import { useLeaveGuard } from './useLeaveGuard.js';

const Pages = () => (
  <Routes>
    <Route index element={<Overview />} />
    <Route path="requests" element={<JoinRequests />} />
    <Route path="members" element={<Members />} />
    <Route path="members/:id" element={<Member />} />
    <Route path="invitations" element={<Invitations />} />
    <Route path="updates" element={<Updates />} />
    <Route path="waiting" element={<Waiting />} />
    <Route path="vehicles" element={<Vehicles />} />
    <Route path="vehicles/:number" element={<Vehicle />} />
    <Route path="places" element={<Places />} />
    <Route path="import" element={<ImportExport />} />
    <Route path="history" element={<History />} />
    <Route path="administrators" element={<Administrators />} />
    <Route path="club" element={<Club />} />
    <Route path="*" element={<Navigate to="/" replace />} />
  </Routes>
);

const SignedInPages = () => {
  const { token, expired } = useSession();
  useLeaveGuard();
  if (!token && !expired) return <SignIn />;
  return (
    <div className="office">
      <SideMenu />
      <Pages />
      <DialogHost />
      {/* Over the page, so that a half-filled form is still there afterwards. */}
      {expired && (
        <Dialog title="Your session has ended" opaque>
          <SignInForm />
        </Dialog>
      )}
    </div>
  );
};

export const Office = () => (
  <Routes>
    <Route path="setup" element={<SetUp />} />
    <Route path="reset" element={<ForgotPassword />} />
    <Route path="*" element={<SignedInPages />} />
  </Routes>
);
