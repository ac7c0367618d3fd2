// Query parameters take precedence, so that one build works with servers on any port.
const query = new URLSearchParams(location.search);

function getAddress(parameterName: string, environmentValue: string | undefined): string {
  const address = query.get(parameterName) ?? environmentValue;
  if (!address) throw new Error(`${parameterName} is not set. Start the preview with npm run dev.`);
  return address;
}

export const SERVER_URL = getAddress('serverUrl', process.env.EXPO_PUBLIC_SERVER_URL);
export const DEV_TOOLS_URL = getAddress('devToolsUrl', process.env.EXPO_PUBLIC_DEV_TOOLS_URL);
export const PANEL_URL = getAddress('panelUrl', process.env.EXPO_PUBLIC_PANEL_URL);
