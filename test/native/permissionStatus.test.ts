import {combineStatuses} from '../../src/native/permissionStatus';

test.each([
  [['granted', 'granted'], 'granted'],
  [['limited'], 'granted'],
  [['granted', 'denied'], 'requestable'],
  [['denied', 'blocked'], 'blocked'],
  [['blocked', 'unavailable'], 'unavailable'],
])('%j combine to %s', (statuses, expectedStatus) => {
  expect(combineStatuses(statuses)).toBe(expectedStatus);
});
