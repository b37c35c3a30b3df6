import { phone } from '@/testing/phone';
import { createNetwork } from './network';

test('a change of connection is announced, and a repeat of the same state is not', () => {
  const network = createNetwork();
  const heard = [];
  network.onChange(() => heard.push(network.isOnline()));
  for (const online of [true, true, true, false, false, true]) phone.setOnline(online);
  expect(heard).toEqual([true, false, true]);
});
