import type { SignUpRequest } from '@/api/schema';

export type DemoLogin = SignUpRequest;

function createLogin(mailbox: string, displayName: string): DemoLogin {
  return { email: `${mailbox}@example.com`, password: 'prelift-demo', displayName, language: 'en' };
}

export const DEMO_MANAGER = createLogin('manager', 'Hannah Vogel');

/** Has no checks yet. */
export const DEMO_DRIVER = createLogin('driver', 'Sam Carter');

/** The authors of the demo history. */
export const HISTORY_DRIVERS = [
  createLogin('marek.nowak', 'Marek Nowak'),
  createLogin('elif.demir', 'Elif Demir'),
  createLogin('jonas.becker', 'Jonas Becker'),
  createLogin('lucia.romero', 'Lucía Romero'),
  createLogin('david.okafor', 'David Okafor'),
];
