// A phone with a screen lock and a fingerprint, whose holder declines both until a test says otherwise.
jest.mock("expo-local-authentication", () => ({
  authenticateAsync: jest.fn(async () => ({ success: false, error: "user_cancel" })),
}));
jest.mock("expo-screen-capture", () => {
  const switcher = { hiddenBy: null };
  const setting = (hiddenBy) => async () => void Object.assign(switcher, { hiddenBy });
  return {
    switcher,
    preventScreenCaptureAsync: setting("android"),
    allowScreenCaptureAsync: setting(null),
    enableAppSwitcherProtectionAsync: setting("ios"),
    disableAppSwitcherProtectionAsync: setting(null),
  };
});
