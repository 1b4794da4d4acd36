// The screens that a visit does not usually start on, and the toasts. On the web they are a file of
// their own.
export { ForgotPassword } from '../screens/account/ForgotPassword';
export { JoinRequest } from '../screens/account/JoinRequest';
export { Rules } from '../screens/account/Rules';
export { DirectorySearch } from '../screens/directory/DirectorySearch';
export { MemberProfile } from '../screens/directory/MemberProfile';
export { Compose } from '../screens/messages/Compose';
export { Messages } from '../screens/messages/Messages';
export { OpenedMessage } from '../screens/messages/OpenedMessage';
export { Locations } from '../screens/register/Locations';
export { BlockedMembers } from '../screens/settings/BlockedMembers';
export { ChangePassword } from '../screens/settings/ChangePassword';
export { ContactDetails } from '../screens/settings/ContactDetails';
export { DeleteAccount } from '../screens/settings/DeleteAccount';
export { Settings } from '../screens/settings/Settings';
export { AddCar, SendUpdate } from '../screens/updates/SendUpdate';

export { ToastHost } from '../components/ToastHost';
