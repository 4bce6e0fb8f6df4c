import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Block } from './block.entity.js';
import { FriendshipsService } from './friendships.service.js';
import { lockUserPair } from './lock-user-pair.js';

@Injectable()
export class BlocksService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly friendshipsService: FriendshipsService,
  ) {}

  async blockPlayer(blockerId: string, blockedId: string): Promise<void> {
    await this.dataSource.transaction(async manager => {
      await lockUserPair(manager, blockerId, blockedId);
      await manager
        .createQueryBuilder()
        .insert()
        .into(Block)
        .values({ blockerId, blockedId })
        .orIgnore()
        .execute();
      await this.friendshipsService.deleteFriendship(
        manager,
        blockerId,
        blockedId,
      );
    });
  }

  async unblockPlayer(blockerId: string, blockedId: string): Promise<void> {
    await this.dataSource.manager.delete(Block, { blockerId, blockedId });
  }
}
