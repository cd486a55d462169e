export function AuthNavigator(): null {
  return null;
}
