import { addEmailBreakPoints } from './addEmailBreakPoints';

it.each([
  ['sam@northwind.com', ['sam@northwind.com']],
  ['samantha@northwind.com', ['samantha', '@northwind.com']],
  ['maya.chen@mail.northwind.com', ['maya', '.chen', '@mail', '.northwind.com']],
  ['accounts_payable+taxes@northwind.com', ['accounts', '_payable', '+taxes', '@northwind.com']],
  ['sam@northwindlaboratories.com', ['sam', '@northwindlaboratories', '.com']],
])('lets %s wrap as %j', (email, expectedParts) => {
  expect(addEmailBreakPoints(email).split('\u200B')).toEqual(expectedParts);
});
