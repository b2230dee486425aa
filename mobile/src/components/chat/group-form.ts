import { createTextSchema, LIMITS } from '@deckroam/domain';
import { z } from 'zod';

export const groupFormSchema = z.object({ title: createTextSchema(LIMITS.titleLength) });
