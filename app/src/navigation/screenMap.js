import { SignIn } from '../screens/account/SignIn';
import { Home } from '../screens/home/Home';
import { VehicleDetail } from '../screens/register/VehicleDetail';
import { VinSearch } from '../screens/register/VinSearch';
import { LaterScreen } from './LaterScreen';

const screen = (getComponent, path, access) => ({ getComponent, path, access });
/** One that `laterScreens.js` exports under the same name. */
const later = (path, access) => screen(() => LaterScreen, path, access);

/**
 * Each screen with its address, which must not be one of the API's, and who may see it. An expired
 * session interrupts a "member_optional" screen to ask for the password, but not one for "anyone".
 */
export const SCREENS = {
  Home: screen(() => Home, '', 'member_optional'),
  VinSearch: screen(() => VinSearch, 'search', 'member_optional'),
  VehicleDetail: screen(() => VehicleDetail, 'car/:number', 'member_optional'),
  Locations: later('places', 'member_optional'),
  Settings: later('settings', 'member_optional'),
  Rules: later('rules', 'anyone'),
  SignIn: screen(() => SignIn, 'sign-in', 'anyone'),
  JoinRequest: later('join', 'anyone'),
  ForgotPassword: later('forgot-password', 'anyone'),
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
