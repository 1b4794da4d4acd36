import { SignIn } from '../screens/account/SignIn';
import { Home } from '../screens/home/Home';
import { VehicleDetail } from '../screens/register/VehicleDetail';
import { VinSearch } from '../screens/register/VinSearch';
import { LaterScreen } from './LaterScreen';

const screen = (getComponent, path, access) => ({ getComponent, path, access });
/** One that `laterScreens.js` exports under the same name. */
const later = (path, access) => screen(() => LaterScreen, path, access);

/**
 * Each screen with its address, which must not be one of the API's, and who may see it. "open" is
 * for the ways in, which an expired session does not interrupt.
 */
export const SCREENS = {
  Home: screen(() => Home, '', 'public'),
  VinSearch: screen(() => VinSearch, 'search', 'public'),
  VehicleDetail: screen(() => VehicleDetail, 'car/:number', 'public'),
  Locations: later('places', 'public'),
  Settings: later('settings', 'public'),
  Rules: later('rules', 'open'),
  SignIn: screen(() => SignIn, 'sign-in', 'open'),
  JoinRequest: later('join', 'open'),
  ForgotPassword: later('forgot-password', 'open'),
  ContactDetails: later('contact-details', 'member'),
  ChangePassword: later('password', 'member'),
  DeleteAccount: later('delete-account', 'member'),
  DirectorySearch: later('owners', 'verified'),
  MemberProfile: later('owners/:id', 'verified'),
  Messages: later('inbox', 'verified'),
  OpenedMessage: later('inbox/:id', 'verified'),
  Compose: later('compose', 'verified'),
  SendUpdate: later('send-update', 'verified'),
  AddCar: later('add-car', 'verified'),
  BlockedMembers: later('blocked', 'verified'),
};
