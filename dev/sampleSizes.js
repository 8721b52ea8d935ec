export const SAMPLE_YEAR_COUNTS = {'one-year': 1, 'ten-years': 10};
