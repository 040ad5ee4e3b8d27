/** A system dialog that stays open for a moment and cannot be opened twice. */
export function createNativeDialog<Args extends unknown[], Result>(
  getResult: (...args: Args) => Result,
) {
  let isOpen = false;
  return jest.fn(async (...args: Args) => {
    if (isOpen) {
      throw new Error("Another request is in progress.");
    }
    isOpen = true;
    await new Promise((resolve) => setTimeout(resolve, 0));
    isOpen = false;
    return getResult(...args);
  });
}
