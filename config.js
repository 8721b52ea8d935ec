export default {
  // Base URL of the licensed CSB feed. When set, the CSB is the default translation.
  csbFeedUrl: '',
};
