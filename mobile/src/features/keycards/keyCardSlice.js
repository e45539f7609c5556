import { createSlice } from '@reduxjs/toolkit';

export const keyCardSlice = createSlice({ name: 'keyCard', initialState: {}, reducers: {} });
