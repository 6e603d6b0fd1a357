export * from './invitationLinks';
export * from './owners';
export * from './sharing';
export * from './OwnerRule';
export * from './keptBooks';
