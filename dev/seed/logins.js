function createLogin(name, role, displayName, email) {
  return { name, userId: `demo-${name}`, role, displayName, email, password: 'porchlight' };
}

/** `name` is how the demo data refers to the user. */
export const DEMO_LOGINS = [
  createLogin('landlord', 'landlord', 'Imogen Hale', 'imogen@example.test'),
  createLogin('tenant', 'tenant', 'Anya Brandt', 'anya@example.test'),
  createLogin('secondTenant', 'tenant', 'Marcus Adeyemi', 'marcus@example.test'),
];
