const DEMO_PASSWORD = 'porchlight';

function createLogin(role, displayName, email) {
  return { role, displayName, email, password: DEMO_PASSWORD };
}

export const LANDLORD_LOGIN = createLogin('landlord', 'Imogen Hale', 'imogen@example.test');
export const TENANT_LOGIN = createLogin('tenant', 'Anya Brandt', 'anya@example.test');
export const SECOND_TENANT_LOGIN = createLogin('tenant', 'Marcus Adeyemi', 'marcus@example.test');

export const DEMO_LOGINS = [LANDLORD_LOGIN, TENANT_LOGIN, SECOND_TENANT_LOGIN];
