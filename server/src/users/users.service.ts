import { randomInt } from 'node:crypto';
import { normalizeDisplayName } from '@homefelt/domain';
import { HttpStatus, Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { SignInRequiredException } from '../auth/auth.exceptions.js';
import { CitiesService } from '../cities/cities.service.js';
import { Clock } from '../clock/clock.js';
import { ApiException } from '../common/api.exception.js';
import { AppConfig } from '../config/app-config.js';
import { isConstraintViolation } from '../database/constraint-violation.js';
import {
  type Account,
  type EditProfileRequest,
  toAccountProfile,
} from './account.schemas.js';
import { UNIQUE_DISPLAY_NAME_INDEX, User } from './user.entity.js';

const MIN_NAME_NUMBER = 1000;
const MAX_NAME_NUMBER = 99_999;

async function generateUnusedName(manager: EntityManager): Promise<string> {
  let name: string;
  do {
    name = `Player ${randomInt(MIN_NAME_NUMBER, MAX_NAME_NUMBER + 1)}`;
  } while (
    await manager.existsBy(User, { normalizedName: normalizeDisplayName(name) })
  );
  return name;
}

@Injectable()
export class UsersService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
    private readonly config: AppConfig,
    private readonly citiesService: CitiesService,
  ) {}

  async findOrCreateUser(manager: EntityManager, email: string): Promise<User> {
    await manager
      .createQueryBuilder()
      .insert()
      .into(User)
      .values({ email, createdAt: this.clock.now() })
      .orIgnore()
      .execute();
    return manager.findOneByOrFail(User, { email });
  }

  async getAccount(userId: string): Promise<Account> {
    const user = await this.dataSource
      .createQueryBuilder(User, 'user')
      .leftJoinAndSelect('user.city', 'city')
      .where({ id: userId })
      .getOne();
    if (!user) {
      throw new SignInRequiredException();
    }
    return {
      id: user.id,
      email: user.email,
      isAdmin: this.config.adminEmails.includes(user.email),
      profile: toAccountProfile(user),
    };
  }

  async saveProfile(
    userId: string,
    changes: EditProfileRequest,
  ): Promise<Account> {
    try {
      await this.dataSource.transaction(manager =>
        this.applyProfileChanges(manager, userId, changes),
      );
    } catch (error) {
      if (isConstraintViolation(error, UNIQUE_DISPLAY_NAME_INDEX)) {
        throw new ApiException(
          HttpStatus.CONFLICT,
          'DISPLAY_NAME_TAKEN',
          'That name is taken. Try another.',
        );
      }
      throw error;
    }
    return this.getAccount(userId);
  }

  /** Returns false if the user's name is no longer `reviewedName`. */
  async markVerified(
    manager: EntityManager,
    userId: string,
    reviewedName: string,
  ): Promise<boolean> {
    const { affected } = await manager.update(
      User,
      { id: userId, displayName: reviewedName },
      { verified: true },
    );
    return affected === 1;
  }

  async resetDisplayName(
    manager: EntityManager,
    userId: string,
  ): Promise<void> {
    const displayName = await generateUnusedName(manager);
    await this.applyProfileChanges(manager, userId, { displayName });
  }

  private async applyProfileChanges(
    manager: EntityManager,
    userId: string,
    changes: EditProfileRequest,
  ): Promise<void> {
    const user = await manager.findOne(User, {
      where: { id: userId },
      lock: { mode: 'for_no_key_update' },
    });
    if (!user) {
      throw new SignInRequiredException();
    }
    if (changes.cityId !== undefined) {
      user.city = await this.citiesService.getCity(manager, changes.cityId);
    }
    if (
      changes.displayName !== undefined &&
      changes.displayName !== user.displayName
    ) {
      user.normalizedName = normalizeDisplayName(changes.displayName);
      // The gold check vouches for the name that an admin reviewed.
      user.verified = false;
    }
    await manager.save(manager.merge(User, user, changes));
  }
}
