// A time zone with a UTC offset and daylight saving exposes date arithmetic errors.
module.exports = function setTimeZone() {
  process.env.TZ = 'America/New_York';
};
