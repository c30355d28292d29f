// Jest loads this file in place of a style sheet.
