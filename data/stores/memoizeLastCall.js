/**
 * Returns `selector` with its last result cached by argument identity. Unlike
 * useMemo, every component that calls it shares that result.
 */
export function memoizeLastCall(selector) {
  let lastCall = null;
  return (...args) => {
    const isCached = lastCall?.args.every(
      (argument, index) => argument === args[index],
    );
    if (!isCached) {
      lastCall = {args, result: selector(...args)};
    }
    return lastCall.result;
  };
}
