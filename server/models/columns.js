import { DataTypes } from 'sequelize';

// Constraints and defaults are declared in migrations/. Models declare only the column types.

export const createIdColumn = () => ({
  type: DataTypes.UUID,
  primaryKey: true,
  defaultValue: DataTypes.UUIDV4,
});

export const createKeyColumn = (type = DataTypes.UUID) => ({ type, primaryKey: true });
