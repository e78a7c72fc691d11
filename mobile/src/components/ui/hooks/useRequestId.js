import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

/** One id for the life of a form, by which the server knows a retry from a second request. */
export const useRequestId = () => useState(randomUUID)[0];
