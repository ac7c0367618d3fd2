import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

const serverUrl = process.env.SERVER_URL ?? 'http://localhost:8000';

export default defineConfig({
  base: '/panel/',
  plugins: [react()],
  build: {
    // The server's content security policy does not allow fonts from data: URLs.
    assetsInlineLimit: 0,
    // React changes less often than the panel, so its chunk stays cached across releases.
    rolldownOptions: {
      output: {
        codeSplitting: {
          groups: [{ name: 'react', test: /node_modules[\\/]react(-dom|-router)?[\\/]/ }],
        },
      },
    },
  },
  // The API and the sign-in page share the panel's origin, as in production, so cookies work.
  server: { proxy: { '^(?!/panel/)': { target: serverUrl } } },
});
