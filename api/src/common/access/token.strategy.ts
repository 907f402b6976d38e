import { Injectable } from '@nestjs/common';
import { PassportStrategy } from '@nestjs/passport';
import { ExtractJwt, Strategy } from 'passport-jwt';
import { Installation } from '../installation';

export interface TokenClaims {
  /** The user's id. */
  sub: string;
  /** The session's secret. Its row is filed under a hash, so a backup cannot make a token. */
  sid: string;
}

/** Checks the signature only. The guard then checks that the session still stands. */
@Injectable()
export class TokenStrategy extends PassportStrategy(Strategy) {
  constructor(installation: Installation) {
    super({
      jwtFromRequest: ExtractJwt.fromAuthHeaderAsBearerToken(),
      // The types ask for bytes, but those would be made into a key again on every request.
      secretOrKey: installation.signingKey as unknown as Buffer,
      algorithms: ['HS256'],
    });
  }

  validate(claims: TokenClaims): TokenClaims {
    return claims;
  }
}
