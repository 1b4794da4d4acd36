import {
  Car,
  FileUp,
  History,
  Inbox,
  KeyRound,
  LayoutDashboard,
  LogOut,
  MapPin,
  Settings,
  UserCheck,
  Users,
} from 'lucide-react';
import { NavLink } from 'react-router';
import { client } from '../api/client.js';
import { useData } from '../api/data.js';
import { endSession } from '../api/session.js';

const ENTRIES = [
  ['/', 'Overview', LayoutDashboard],
  ['/requests', 'Join requests', UserCheck, 'waiting_requests'],
  ['/updates', 'Updates', Inbox, 'open_updates'],
  ['/members', 'Members', Users],
  ['/vehicles', 'Vehicles', Car],
  ['/places', 'Places', MapPin],
  ['/import', 'Import and export', FileUp],
  ['/history', 'History', History],
  ['/administrators', 'Administrators', KeyRound],
  ['/club', 'Club', Settings],
];

// Whether or not the server hears of it, the token leaves this computer.
const signOut = () => client.post('/admin/logout').then(endSession, endSession);

export const SideMenu = () => {
  const club = useData('/club').data;
  const counts = useData('/admin/overview').data;
  return (
    <nav className="menu" aria-label="Back office">
      <p className="brand">
        {club?.name}
        <small>Back office{club?.demo && ' (demo data)'}</small>
      </p>
      {ENTRIES.map(([path, label, Icon, count]) => (
        <NavLink key={path} to={path} end={path === '/'}>
          <Icon size={20} />
          {label}
          {counts?.[count] > 0 && <span className="waiting">{counts[count]}</span>}
        </NavLink>
      ))}
      <button onClick={signOut}>
        <LogOut size={20} />
        Sign out
      </button>
    </nav>
  );
};
