import { WsAdapter } from '@nestjs/platform-ws';

export class RawSocketAdapter extends WsAdapter {
  override bindMessageHandlers(): void {
    // `RealtimeGateway` reads its own frames. The default binding would parse each one again,
    // through an RxJS pipeline that more than doubles the memory of an idle socket.
  }
}
