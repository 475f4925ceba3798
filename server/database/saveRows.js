/** Saves the changes of whole, locked `Model` instances in one statement. */
export async function saveRows({ transaction }, Model, rows) {
  const fields = [...new Set(rows.flatMap((row) => row.changed() || []))];
  if (fields.length === 0) return;
  await Model.bulkCreate(
    rows.map((row) => row.get()),
    { updateOnDuplicate: fields, returning: false, transaction },
  );
  for (const row of rows) fields.forEach((field) => row.changed(field, false));
}
