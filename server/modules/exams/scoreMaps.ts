/** SQL for the selected `marks` as JSON pairs. An object keyed by id would cost V8 a hidden class for each key. */
export const scorePairsSql = 'json_group_array(json_array(studentId, score))';

/** A row as it is selected, with `scorePairsSql` in place of its map of scores. */
export type WithScorePairs<Row> = Omit<Row, 'scores'> & {
  scores: [studentId: string, score: number | null][];
};

export const toScoreMap = <Row extends WithScorePairs<object>>(row: Row) => ({
  ...row,
  scores: new Map(row.scores),
});
