import {
  Car,
  FileUp,
  History,
  Hourglass,
  Inbox,
  KeyRound,
  LayoutDashboard,
  LogOut,
  MailPlus,
  MapPin,
  Menu,
  Settings,
  UserCheck,
  Users,
} from 'lucide-react';
import { useState } from 'react';
import { NavLink } from 'react-router';
import { client } from '../api/client.js';
import { LIVE, useData } from '../api/data.js';
import { endSession } from '../api/session.js';

const ENTRIES = [
  ['/', 'Overview', LayoutDashboard],
  ['/requests', 'Join requests', UserCheck, 'waiting_requests'],
  ['/updates', 'Updates', Inbox, 'open_updates'],
  ['/waiting', 'Waiting', Hourglass],
  ['/members', 'Members', Users],
  ['/invitations', 'Invitations', MailPlus],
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
  const counts = useData('/admin/overview', undefined, LIVE).data;
  // Only a narrow window folds the menu away.
  const [open, setOpen] = useState(false);
  const waiting = counts ? counts.waiting_requests + counts.open_updates : 0;
  return (
    <nav className={open ? 'menu open' : 'menu'} aria-label="Back office">
      <p className="brand">
        {club?.name}
        <small>Back office{club?.demo && ' (demo data)'}</small>
      </p>
      <button className="toggle" aria-expanded={open} onClick={() => setOpen(!open)}>
        <Menu size={20} />
        Menu
        {waiting > 0 && <span className="waiting">{waiting}</span>}
      </button>
      {ENTRIES.map(([path, label, Icon, count]) => (
        <NavLink key={path} to={path} end={path === '/'} onClick={() => setOpen(false)}>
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
