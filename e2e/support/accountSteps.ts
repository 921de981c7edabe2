import { createEmail, PASSWORD } from './accounts';
import type { Phone } from './Phone';

export async function signUp(phone: Phone): Promise<void> {
  await phone.tap('Sign up my company');
  await phone.fill('Company name', 'Maple Ridge Lawn Care');
  await phone.fill('Your name', 'Dana Whitfield');
  await phone.fill('E-mail', createEmail('dana'));
  await phone.fill('Password', PASSWORD);
  await phone.tap('Create company');
}
