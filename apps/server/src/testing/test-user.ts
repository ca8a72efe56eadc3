import { offsetByMetres, type City, type LatLng, type User } from '@crowd/core';
import { ApiClient, type Answer } from './api-client';
import { TestSocket } from './test-socket';

/** Someone who has signed up, and calls the API with their own session. */
export class TestUser extends ApiClient {
  readonly id: string;
  readonly handle: string;
  readonly email: string;

  constructor(
    private readonly target: { url: string },
    override readonly token: string,
    readonly user: User,
  ) {
    super(target, token);
    ({ id: this.id, handle: this.handle, email: this.email } = user);
  }

  /** The same session, talking to another server. */
  on(server: { url: string }): TestUser {
    return new TestUser(server, this.token, this.user);
  }

  scan(place: LatLng & { id: string }, count: number, metresAway = 0): Promise<Answer> {
    return this.post(`/places/${place.id}/scans`, { count, ...offsetByMetres(place, metresAway) });
  }

  async me(): Promise<User> {
    return (await this.get('/me')).body.user;
  }

  async listen(city: City = this.user.city): Promise<TestSocket> {
    const socket = await TestSocket.open(this.target.url);
    socket.send({ type: 'auth', token: this.token, city });
    await socket.next('ready');
    return socket;
  }
}
