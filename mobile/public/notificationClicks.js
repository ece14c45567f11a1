// Part of the service worker, which alone hears a click on a notification that it has shown.
self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openReminder(event.notification.tag));
});

async function openReminder(key) {
  // The tab that was last in use comes first. A new one shows the reminder at its top.
  const [tab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (!tab) return self.clients.openWindow('/');
  tab.postMessage({ openedAlert: key });
  return tab.focus();
}
