/** AADE runs a production and a test service. A note or key of one is unknown to the other. */
export type Environment = 'production' | 'test';
