export function PropertiesScreen() {
  return null;
}
