export const getTimeZone = jest.fn(() => 'America/New_York');
