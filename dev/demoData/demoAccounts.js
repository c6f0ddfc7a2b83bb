export const DEMO_PASSWORD = 'roamfold-demo';

export const DEMO_ACCOUNTS = {
  maya: { email: 'maya@example.com', displayName: 'Maya Okafor', handle: 'maya_roams' },
  leo: { email: 'leo@example.com', displayName: 'Leo Brandt', handle: 'leobrandt' },
  priya: { email: 'priya@example.com', displayName: 'Priya Raman', handle: 'priya_eats' },
  tomas: { email: 'tomas@example.com', displayName: 'Tomás Ferreira', handle: 'tomasf' },
  hana: { email: 'hana@example.com', displayName: 'Hana Sato', handle: 'hana_walks' },
  noor: { email: 'noor@example.com', displayName: 'Noor Haddad', handle: 'noor_overland' },
};
