/* global self, PRECACHE_MANIFEST */
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

const SERVER_PAGES = [/^\/api\//, /^\/health$/, /^\/openapi\.json$/];

self.skipWaiting();
clientsClaim();
precacheAndRoute(PRECACHE_MANIFEST);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), { denylist: SERVER_PAGES }),
);

async function openReminder(notification) {
  notification.close();
  const [openTab] = await self.clients.matchAll({ type: 'window' });
  const tab = openTab ?? (await self.clients.openWindow('/'));
  tab?.postMessage(notification.data);
  await openTab?.focus();
}

self.addEventListener('notificationclick', (event) =>
  event.waitUntil(openReminder(event.notification)),
);
