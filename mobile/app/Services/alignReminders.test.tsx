const wanted = [{ kind: 'refill', at: Date.parse('2027-01-05T12:00:00Z') }];
const viewer = { localeTag: 'en-US', timeZone: 'UTC', now: () => 0, lacksExactAlarms: false };

function launchApp() {
  jest.resetModules();
  return require('./alignReminders').alignReminders;
}

test('each launch sets a listed reminder again, once, as a forced stop cancels its alarm', async () => {
  const listed = new Set();
  const device = {
    scheduledIds: async () => [...listed],
    schedule: jest.fn(async ({ id }) => listed.add(id)),
  };
  for (const launches of [1, 2]) {
    const alignReminders = launchApp();
    await alignReminders(device, wanted, viewer);
    await alignReminders(device, wanted, viewer);
    expect(device.schedule).toHaveBeenCalledTimes(launches);
  }
  expect(listed.size).toBe(1);
});
