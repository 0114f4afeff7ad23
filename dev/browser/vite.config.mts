import {join} from 'node:path';

import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';

const root = import.meta.dirname;
const pages = ['index.html', 'phone.html'];

// React Native libraries ship their browser implementations as `.web.js`, and JSX in `.js` files.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root,
  appType: 'mpa',
  clearScreen: false,
  logLevel: 'warn',
  plugins: [react()],
  define: {global: 'globalThis', __DEV__: mode === 'development'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  // Scanning both pages finds every dependency at start, so that none causes a reload later.
  optimizeDeps: {
    entries: pages,
    rolldownOptions: {resolve: {extensions}, moduleTypes},
  },
  build: {
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    // Keeps the stack traces of failed tests readable.
    minify: false,
    rolldownOptions: {input: pages.map(page => join(root, page)), moduleTypes},
  },
}));
