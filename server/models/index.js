import { defineAccountModels } from './accounts.js';
import { defineJobModels } from './jobs.js';
import { defineMessagingModels } from './messaging.js';
import { defineMoneyModels } from './money.js';

function defineAssociations(models) {
  const {
    Block,
    Chat,
    Completion,
    CredentialDoc,
    Job,
    Message,
    NotaryProfile,
    Notification,
    Offer,
    Payout,
    Review,
    SharedDoc,
    User,
  } = models;
  User.hasOne(NotaryProfile, { as: 'notaryProfile', foreignKey: 'userId' });
  NotaryProfile.hasMany(CredentialDoc, { as: 'credentials', foreignKey: 'notaryId' });
  Block.belongsTo(User, { as: 'blocked', foreignKey: 'blockedId' });
  Job.hasOne(Completion, { as: 'completion', foreignKey: 'jobId' });
  Offer.belongsTo(Job, { as: 'job', foreignKey: 'jobId' });
  Review.belongsTo(User, { as: 'client', foreignKey: 'clientId' });
  Review.belongsTo(Job, { as: 'job', foreignKey: 'jobId' });
  Payout.belongsTo(Job, { as: 'job', foreignKey: 'jobId' });
  Chat.belongsTo(Job, { as: 'job', foreignKey: 'jobId' });
  SharedDoc.belongsTo(Job, { as: 'job', foreignKey: 'jobId' });
  Message.belongsTo(SharedDoc, {
    as: 'attachment',
    foreignKey: 'attachmentPath',
    targetKey: 'filePath',
  });
  Notification.belongsTo(User, { as: 'user', foreignKey: 'userId' });
}

export function defineModels(sequelize) {
  const defineModel = (tableName, columns) => sequelize.define(tableName, columns, { tableName });
  const models = {
    ...defineAccountModels(defineModel),
    ...defineJobModels(defineModel),
    ...defineMoneyModels(defineModel),
    ...defineMessagingModels(defineModel),
  };
  defineAssociations(models);
  return models;
}
