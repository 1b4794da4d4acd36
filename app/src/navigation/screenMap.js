import { ForgotPassword } from '../screens/account/ForgotPassword';
import { JoinRequest } from '../screens/account/JoinRequest';
import { Rules } from '../screens/account/Rules';
import { SignIn } from '../screens/account/SignIn';
import { DirectorySearch } from '../screens/directory/DirectorySearch';
import { MemberProfile } from '../screens/directory/MemberProfile';
import { Home } from '../screens/home/Home';
import { Compose } from '../screens/messages/Compose';
import { Messages } from '../screens/messages/Messages';
import { OpenedMessage } from '../screens/messages/OpenedMessage';
import { Locations } from '../screens/register/Locations';
import { VehicleDetail } from '../screens/register/VehicleDetail';
import { VinSearch } from '../screens/register/VinSearch';
import { BlockedMembers } from '../screens/settings/BlockedMembers';
import { ChangePassword } from '../screens/settings/ChangePassword';
import { ContactDetails } from '../screens/settings/ContactDetails';
import { DeleteAccount } from '../screens/settings/DeleteAccount';
import { Settings } from '../screens/settings/Settings';
import { AddCar, SendUpdate } from '../screens/updates/SendUpdate';

const screen = (getComponent, path, access) => ({ getComponent, path, access });

/**
 * Each screen with its address, which must not be one of the API's, and who may see it. "open" is
 * for the ways in, which an expired session does not interrupt.
 */
export const SCREENS = {
  Home: screen(() => Home, '', 'public'),
  VinSearch: screen(() => VinSearch, 'search', 'public'),
  VehicleDetail: screen(() => VehicleDetail, 'car/:number', 'public'),
  Locations: screen(() => Locations, 'places', 'public'),
  Settings: screen(() => Settings, 'settings', 'public'),
  Rules: screen(() => Rules, 'rules', 'open'),
  SignIn: screen(() => SignIn, 'sign-in', 'open'),
  JoinRequest: screen(() => JoinRequest, 'join', 'open'),
  ForgotPassword: screen(() => ForgotPassword, 'forgot-password', 'open'),
  ContactDetails: screen(() => ContactDetails, 'contact-details', 'member'),
  ChangePassword: screen(() => ChangePassword, 'password', 'member'),
  DeleteAccount: screen(() => DeleteAccount, 'delete-account', 'member'),
  DirectorySearch: screen(() => DirectorySearch, 'owners', 'verified'),
  MemberProfile: screen(() => MemberProfile, 'owners/:id', 'verified'),
  Messages: screen(() => Messages, 'inbox', 'verified'),
  OpenedMessage: screen(() => OpenedMessage, 'inbox/:id', 'verified'),
  Compose: screen(() => Compose, 'compose', 'verified'),
  SendUpdate: screen(() => SendUpdate, 'send-update', 'verified'),
  AddCar: screen(() => AddCar, 'add-car', 'verified'),
  BlockedMembers: screen(() => BlockedMembers, 'blocked', 'verified'),
};
