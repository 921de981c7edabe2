import { parseAppLink } from '@navigation/links';

it.each([
  ['swath://invite/aB-_9', { screen: 'AcceptInvite', token: 'aB-_9' }],
  ['swath://reset/aB9/', { screen: 'ResetPassword', token: 'aB9' }],
  ['https://swath.example.com/invite/aB9?utm=1', { screen: 'AcceptInvite', token: 'aB9' }],
  ['swath://invite/', null],
  ['swath://proof/aB9', null],
])('parses %s', (url, expected) => {
  expect(parseAppLink(url)).toEqual(expected);
});
