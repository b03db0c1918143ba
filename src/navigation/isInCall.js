/** Whether a live viewing is open, even beneath another screen. */
export function isInCall(navigationRef) {
  return navigationRef.getRootState().routes.some(({ name }) => name === 'LiveViewing');
}
