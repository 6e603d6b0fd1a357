import { once } from 'node:events';
import { createServer } from 'node:http';
import { mapValues } from 'es-toolkit';
import { getMe } from '@rafta/types/endpoints/account';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { QueryView } from '@/components/feedback/QueryView';

const PATIENCE = { timeout: 20_000 };

test('a query says why it has no reply, and a retry draws the reply', async () => {
  const replies = [
    [200, '<html>Sign in to this Wi-Fi network</html>'],
    [502, '<html>Bad gateway</html>'],
    [429, '{"error":{"code":"rate_limited","message":"Slow down."}}'],
    [200, JSON.stringify({ ...mapValues(getMe.reply.shape, () => null), nickname: 'kitapkurdu' })],
  ];
  const server = createServer((_, response) => {
    const [status, body] = replies.shift();
    response.writeHead(status, { connection: 'close' }).end(body);
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const serverAddress = `http://127.0.0.1:${server.address().port}`;
  jest.doMock('@/device/serverAddress', () => ({ serverAddress }));
  const { queryClient, useEndpoint } = require('@/api/queries');

  const Nickname = () => (
    <QueryView query={useEndpoint(getMe, {}, { gcTime: 0 })} loading={<Text>…</Text>}>
      {({ nickname }) => <Text>{nickname}</Text>}
    </QueryView>
  );
  render(
    <QueryClientProvider client={queryClient}>
      <Nickname />
    </QueryClientProvider>,
  );

  for (const reason of [/You’re offline/, /Something went wrong/, /Too many tries/]) {
    await screen.findByText(reason, {}, PATIENCE);
    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  }
  expect(await screen.findByText('kitapkurdu', {}, PATIENCE)).toBeOnTheScreen();
  server.close();
});
