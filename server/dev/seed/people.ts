// Invented people, for development only.

export const PEOPLE = {
  marina: { email: 'marina@example.com', displayName: 'Marina Souza', phone: '+5531988880000' },
  helena: { email: 'helena@example.com', displayName: 'Helena Martins', phone: null },
  caio: { email: 'caio@example.com', displayName: 'Caio Ribeiro', phone: null },
  otavio: { email: 'otavio@example.com', displayName: 'Otávio Nunes', phone: null },
  joao: { email: 'joao@example.com', displayName: 'João Pereira', phone: '+5511977770000' },
  bia: { email: 'bia@example.com', displayName: 'Beatriz Conceição', phone: null },
  rafael: { email: 'rafael@example.com', displayName: 'Rafael Lima', phone: null },
};

export type PersonKey = keyof typeof PEOPLE;

export const TEST_LOGINS = [
  { email: PEOPLE.marina.email, description: 'customer with vouchers in every state' },
  { email: PEOPLE.helena.email, description: 'owner of Café Aurora' },
  { email: PEOPLE.caio.email, description: 'cashier at Café Aurora, who can only validate' },
  { email: PEOPLE.otavio.email, description: 'owner of Livraria Farol and Studio Onda' },
];
