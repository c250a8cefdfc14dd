import { ApiError } from './errors';
import type { SessionTokens } from './schema';

export type SessionEndReason = 'expired' | 'revoked';

interface TokenManagerOptions {
  requestTokens: (refreshToken: string) => Promise<SessionTokens>;
  onRefresh: (tokens: SessionTokens) => Promise<void>;
  onSessionEnd: (reason: SessionEndReason) => void;
}

/** Holds one session's tokens and refreshes them, one refresh at a time. */
export class TokenManager {
  private pendingRefresh?: Promise<void>;

  constructor(
    private tokens: SessionTokens,
    private readonly options: TokenManagerOptions,
  ) {}

  getSessionToken(): string {
    return this.tokens.sessionToken;
  }

  /** Runs `send` with the session token, and once more with a new token after a 401. */
  async runAuthorized<Result>(send: (sessionToken: string) => Promise<Result>): Promise<Result> {
    try {
      const { sessionToken } = this.tokens;
      return await send(sessionToken).catch(async (error: unknown) => {
        if (!isUnauthorized(error) || error.code === 'session_ended') throw error;
        await this.refreshTokens(sessionToken);
        return send(this.tokens.sessionToken);
      });
    } catch (error) {
      if (isUnauthorized(error)) {
        this.options.onSessionEnd(error.code === 'session_ended' ? 'revoked' : 'expired');
      }
      throw error;
    }
  }

  private async refreshTokens(rejectedToken: string): Promise<void> {
    if (rejectedToken !== this.tokens.sessionToken) return;
    this.pendingRefresh ??= this.rotateTokens().finally(() => {
      this.pendingRefresh = undefined;
    });
    await this.pendingRefresh;
  }

  private async rotateTokens(): Promise<void> {
    const tokens = await this.options.requestTokens(this.tokens.refreshToken);
    // The previous refresh token stops working once the new tokens are used, so store them first.
    await this.options.onRefresh(tokens);
    this.tokens = tokens;
  }
}

function isUnauthorized(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status === 401;
}
