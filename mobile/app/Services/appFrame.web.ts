import type { AppFrame } from './appFrame';

export const appFrame: AppFrame = {
  onLaunch() {},
  onFirstScreen() {
    // Browsers offer service workers only over HTTPS and on loopback.
    if (__DEV__ || !('serviceWorker' in navigator)) return;
    navigator.serviceWorker.register('/sw.js').catch(console.warn);
  },
  match({ mode, colors }, language) {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = mode;
    document.body.style.background = colors.background;
    document.querySelector('meta[name=theme-color]')?.setAttribute('content', colors.background);
  },
};
