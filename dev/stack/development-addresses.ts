import testLogins from '../seed/test-logins.json' with { type: 'json' };

export const PORTS = {
  server: 8000,
  metro: 8081,
  preview: 8082,
  devTools: 8083,
  panel: 5173,
  smtp: 1025,
  inbox: 1080,
};

export const URLS = {
  server: `http://localhost:${PORTS.server}`,
  metro: `http://localhost:${PORTS.metro}`,
  preview: `http://localhost:${PORTS.preview}`,
  devTools: `http://localhost:${PORTS.devTools}`,
  panel: `http://localhost:${PORTS.panel}/panel/`,
  inbox: `http://localhost:${PORTS.inbox}`,
};

export function formatReadyMessage(): string {
  const loginLines = Object.values(testLogins.logins).map(
    ({ email, description }) => `  ${email.padEnd(22)}${description}`,
  );
  return `
Hushblock is running. Press Ctrl-C to stop it.

  App preview           ${URLS.preview}
  Web panel             ${URLS.panel}
  Mail inbox            ${URLS.inbox}
  API                   ${URLS.server}/openapi.json
  Metro, for a phone    ${URLS.metro}

Test logins. Use the password "${testLogins.password}", or the code in the mail inbox.

${loginLines.join('\n')}
`;
}
