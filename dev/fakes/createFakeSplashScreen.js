export function createFakeSplashScreen() {
  let isVisible = true;
  return {
    isVisible: () => isVisible,
    hideSplashScreen: async () => {
      isVisible = false;
    },
  };
}
