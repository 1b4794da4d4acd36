// The files that put a club on a Debian or Ubuntu server, behind Caddy.
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { domainToASCII, fileURLToPath } from 'node:url';
import { INSTALLED_SETTINGS, readSettings } from '../settings.js';
import { forShell } from '../shell.js';

const DOMAIN = /^([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*$/;
const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));
const DATA_DIR = '/var/lib/owners';

// In a unit file, % and $ start a substitution.
const forSystemd = (word) => JSON.stringify(word).replace(/[%$]/g, '$&$&');

const service = () => `[Unit]
Description=Vehicle Owners Directory
After=network.target
StartLimitIntervalSec=0

[Service]
User=owners
EnvironmentFile=${INSTALLED_SETTINGS}
ExecStart=${forSystemd(process.execPath)} ${forSystemd(CLI)} serve
Restart=on-failure
RestartSec=5
# The server ends its own helper processes once it has finished its open requests.
KillMode=mixed
StateDirectory=owners
StateDirectoryMode=0700

# It can write to its data folder, and to a folder for copies under one of these three.
ProtectSystem=strict
ReadWritePaths=-/mnt -/media -/srv
ProtectHome=read-only
PrivateTmp=yes
PrivateDevices=yes
NoNewPrivileges=yes
CapabilityBoundingSet=
LockPersonality=yes
ProtectClock=yes
ProtectControlGroups=yes
ProtectHostname=yes
ProtectKernelLogs=yes
ProtectKernelModules=yes
ProtectKernelTunables=yes
ProtectProc=invisible
RestrictAddressFamilies=AF_UNIX AF_INET AF_INET6
RestrictNamespaces=yes
RestrictRealtime=yes
RestrictSUIDSGID=yes
SystemCallArchitectures=native
SystemCallFilter=@system-service
SystemCallErrorNumber=EPERM
UMask=0077

[Install]
WantedBy=multi-user.target
`;

const settings = (
  domain,
  port,
) => `# The service and the commands both read this file. After a change: sudo systemctl restart owners
PUBLIC_URL=https://${domain}
DATA_DIR=${DATA_DIR}
PORT=${port}
TRUST_PROXY=loopback
# A folder on another disk, for a copy of each backup. It must exist, and belong to the user owners.
#BACKUP_COPY_DIR=/mnt/volume/owners
`;

const caddyfile = (domain, port) => `{
\t# These two would log the address of a failed request, which can hold a searched name.
\tlog {
\t\texclude http.log.error http.handlers.reverse_proxy
\t}
}

${domain} {
\tencode gzip
\treverse_proxy 127.0.0.1:${port}
}
`;

export const writeRecipe = (typed, { out }) => {
  const domain = /[\s/:]/.test(typed) ? '' : domainToASCII(typed);
  if (!DOMAIN.test(domain))
    throw new Error(`"${typed}" is not a domain such as owners.example.org.`);
  const { PORT } = readSettings(process.env);
  const files = {
    'owners.service': service(),
    'settings.env': settings(domain, PORT),
    Caddyfile: caddyfile(domain, PORT),
  };
  const pathOf = (name) => join(resolve(out), name);
  const taken = Object.keys(files).map(pathOf).find(existsSync);
  if (taken) throw new Error(`${taken} already exists: choose another folder.`);
  mkdirSync(out, { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(pathOf(name), text);

  const [unit, environment, proxy] = Object.keys(files).map((name) => forShell(pathOf(name)));
  const installed = dirname(INSTALLED_SETTINGS);
  console.log(`Wrote three files to ${resolve(out)}. These commands put them in place:

  sudo useradd --system --user-group --home-dir ${DATA_DIR} --shell /usr/sbin/nologin owners
  sudo install -D --backup=numbered -m 644 -t ${installed} ${unit} ${environment}
  sudo install --backup=numbered -m 644 ${proxy} /etc/caddy/Caddyfile
  sudo systemctl enable --now ${installed}/owners.service
  sudo systemctl reload caddy

The third one replaces Caddy's configuration. If Caddy already serves a site, merge the two instead.
Then this shows the link that creates the first administrator. Press Ctrl+C once you have it:

  sudo journalctl --unit owners --follow`);
};
