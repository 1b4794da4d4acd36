// The search by place under a phone's preset, whose pickers are not the web's.
import { Picker } from '@react-native-picker/picker';
import { cleanup, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../App';
import { queryClient } from '../src/api/queryClient';

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

afterEach(() => {
  cleanup();
  queryClient.clear();
});

test('a member goes from a city of the demo to those there who swap parts', async () => {
  const city = 'country=United%20States&region=Texas&city=Austin';
  Linking.getInitialURL.mockResolvedValue(`ownersdirectory://owners?${city}`);
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Member ID or e-mail'), 'harding');
  fireEvent.changeText(screen.getByLabelText('Password'), 'gullwing-doors');
  await press('Sign in');
  const count = async () => parseInt((await screen.findByText(/^\d+ members?$/)).props.children);
  const everyone = await count();

  await press('Filters (1)');
  const [preference] = screen.UNSAFE_getAllByType(Picker);
  fireEvent(preference, 'valueChange', 'parts_swap', 2);
  expect(await count()).toBeLessThan(everyone);
  await press('Filters (2)');
  await screen.findByText('Parts swap');
  await screen.findByRole('button', { name: /Alex Harper/ });
});
