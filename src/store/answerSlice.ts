import { createSlice } from '@reduxjs/toolkit';

export const answerSlice = createSlice({ name: 'answer', initialState: {}, reducers: {} });
