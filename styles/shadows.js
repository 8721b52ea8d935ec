export function createCardShadow(colors) {
  return {boxShadow: `0 4px 16px ${colors.shadow}`};
}
