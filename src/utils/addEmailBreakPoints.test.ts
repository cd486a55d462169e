import { addEmailBreakPoints } from './addEmailBreakPoints';

it.each([
  ['sam@northwind.com', ['sam', '@northwind.com']],
  ['maya.chen@mail.northwind.com', ['maya', '.chen', '@mail', '.northwind.com']],
])('lets %s wrap as %j', (email, expectedParts) => {
  expect(addEmailBreakPoints(email).split('\u200B')).toEqual(expectedParts);
});
